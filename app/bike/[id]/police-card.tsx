export { PoliceCardScreen as default } from '@/screens/bikes/PoliceCardScreen';
