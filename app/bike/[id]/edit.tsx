export { EditBikeScreen as default } from '@/screens/bikes/EditBikeScreen';
