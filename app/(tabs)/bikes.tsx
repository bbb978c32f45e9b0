export { BikeListScreen as default } from '@/screens/bikes/BikeListScreen';
