import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';

import { deviceDatePicker } from '../datePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const PICKED_DATE = new Date(2027, 3, 20, 9, 0);
const PICKED_DATE_TIME = new Date(2027, 3, 20, 15, 30);

function renderPicker(mode) {
  const props = {
    mode,
    value: new Date(2027, 3, 14, 9, 0),
    language: 'ja',
    onChange: jest.fn(),
    onDismiss: jest.fn(),
  };
  render(<deviceDatePicker.Component {...props} />);
  return props;
}

function getOpenDialog() {
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

if (Platform.OS === 'ios') {
  test('reports the date of onValueChange', () => {
    const { onChange } = renderPicker('datetime');

    screen.root.props.onValueChange({}, PICKED_DATE_TIME);

    expect(onChange).toHaveBeenCalledWith(PICKED_DATE_TIME);
  });
} else {
  test('opens the time dialog on the picked date', () => {
    renderPicker('datetime');

    getOpenDialog().onValueChange({}, PICKED_DATE);

    expect(getOpenDialog()).toMatchObject({ mode: 'time', value: PICKED_DATE });
  });

  test('reports one value after both dialogs', () => {
    const { onChange } = renderPicker('datetime');

    getOpenDialog().onValueChange({}, PICKED_DATE);
    getOpenDialog().onValueChange({}, PICKED_DATE_TIME);

    expect(onChange.mock.calls).toEqual([[PICKED_DATE_TIME]]);
  });

  test('is dismissed when the app resumes', () => {
    const { onDismiss } = renderPicker('date');

    AppState.addEventListener.mock.lastCall[1]('active');

    expect(onDismiss).toHaveBeenCalled();
  });
}
