export { ReviewScreen as default } from '@/components/review/RoundScreen';
