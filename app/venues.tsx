export { VenuesScreen as default } from '@/src/check/venues/VenuesScreen';
