export { InsuranceVideoScreen as default } from '@/screens/insurance/InsuranceVideoScreen';
