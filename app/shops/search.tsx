export { PlaceSearchScreen as default } from '@/screens/shops/PlaceSearchScreen';
