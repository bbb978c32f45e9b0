export { BikeDetailScreen as default } from '@/screens/bikes/BikeDetailScreen';
