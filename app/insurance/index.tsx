export { InsuranceScreen as default } from '@/screens/insurance/InsuranceScreen';
