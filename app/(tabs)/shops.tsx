export { ShopsScreen as default } from '@/screens/shops/ShopsScreen';
