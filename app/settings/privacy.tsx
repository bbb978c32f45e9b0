export { PrivacyScreen as default } from '@/screens/backup/PrivacyScreen';
