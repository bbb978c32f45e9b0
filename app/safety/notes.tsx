export { SafetyNotesScreen as default } from '@/screens/safety/SafetyNotesScreen';
