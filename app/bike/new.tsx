export { AddBikeScreen as default } from '@/screens/bikes/AddBikeScreen';
