import { configure } from '@testing-library/react-native';
import { setUpTests as setUpReanimated } from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Loading the icon font would update every icon after its test has moved on.
jest.mock('expo-font', () => ({ isLoaded: () => true, loadAsync: async () => undefined }));

// The published mock omits `onDismiss`, which is how a sheet reports that it has closed.
jest.mock('@gorhom/bottom-sheet', () => {
  const publishedMock = jest.requireActual('@gorhom/bottom-sheet/mock');
  class BottomSheetModal extends publishedMock.BottomSheetModal {
    dismiss() {
      this.props.onDismiss();
    }
  }
  return { ...publishedMock, __esModule: true, BottomSheetModal };
});

setUpReanimated();
configure({ asyncUtilTimeout: 5000 });
