export { IncidentPoliceCardScreen as default } from '@/screens/incidents/IncidentPoliceCardScreen';
