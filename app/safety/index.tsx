export { SafetyNoticeScreen as default } from '@/screens/safety/SafetyNoticeScreen';
