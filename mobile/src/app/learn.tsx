export { LearnScreen as default } from '@/components/review/RoundScreen';
