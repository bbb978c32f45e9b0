export { CheckBikeScreen as default } from '@/screens/check/CheckBikeScreen';
