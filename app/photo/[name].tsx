export { PhotoScreen as default } from '@/screens/photos/PhotoScreen';
