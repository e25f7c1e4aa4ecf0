// A browser has no UI thread for Reanimated to use, so the older component does as well without its 700 kB.
export { default as Swipeable } from 'react-native-gesture-handler/Swipeable';
