export { PronunciationScreen as default } from '@/components/pronunciation/PronunciationScreen';
