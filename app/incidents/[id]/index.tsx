export { GuideScreen as default } from '@/screens/incidents/GuideScreen';
