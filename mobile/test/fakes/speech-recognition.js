export const ExpoSpeechRecognitionModule = {};
