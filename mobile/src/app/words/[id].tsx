export { WordScreen as default } from '@/components/word/WordScreen';
