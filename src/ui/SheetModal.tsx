export { Modal as SheetModal } from 'react-native';
