import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { act, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';

import { DateField } from '../../src/components/ui/DateField';
import { StoresProvider } from '../../src/context/StoresProvider';
import { createI18n } from '../../src/i18n/createI18n';
import { datePicker } from '../../src/platform/datePicker';
import { installApp } from '../support/launchApp';
import { getButton } from '../support/queries';
import {
  advanceTime,
  finishTransitions,
  pressButton,
} from '../support/userActions';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));

const isAndroid = Platform.OS === 'android';
const onChange = jest.fn();

/** Renders the field with the real date picker adapter. */
async function renderField(props = {}) {
  render(
    <StoresProvider dependencies={{ ...installApp(), datePicker }}>
      <I18nextProvider i18n={createI18n('en')}>
        <DateField
          label="Drink by"
          value={null}
          onChange={onChange}
          {...props}
        />
      </I18nextProvider>
    </StoresProvider>,
  );
  await advanceTime(0);
}

async function openPicker(props = {}) {
  await renderField(props);
  await pressButton(/^Drink by, /);
}

function getPickerProps() {
  return isAndroid
    ? jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0]
    : screen.UNSAFE_getByType(DateTimePicker).props;
}

async function confirmDate(date: Date) {
  await act(async () => getPickerProps().onValueChange({}, date));
  if (!isAndroid) await pressButton('Set date');
  await finishTransitions();
}

async function cancelPicker() {
  if (isAndroid) await act(async () => getPickerProps().onDismiss());
  else await pressButton('Cancel');
  await finishTransitions();
}

describe('DateField', () => {
  test.each([
    [null, 'Drink by, no date'],
    ['2041-10-31', 'Drink by, Oct 31, 2041'],
  ])('with the value %p is named "%s"', async (value, expectedName) => {
    await renderField({ value });

    expect(getButton(expectedName)).toBeOnTheScreen();
  });

  test.each([
    ['its value', { value: '2041-10-31' }, new Date(2041, 9, 31)],
    ['today when empty', {}, new Date(2027, 0, 10)],
    [
      'the maximum when its value is later',
      { value: '2041-10-31', maximumDate: '2027-01-05' },
      new Date(2027, 0, 5),
    ],
  ])('opens the picker on %s', async (_day, props, expectedDate) => {
    await openPicker(props);

    expect(getPickerProps().value).toEqual(expectedDate);
  });

  test('limits the picker to the maximum date', async () => {
    await openPicker({ maximumDate: '2027-01-10' });

    expect(getPickerProps().maximumDate).toEqual(new Date(2027, 0, 10));
  });

  test.each([0, 23])('reports the local day picked at %i:30', async hour => {
    await openPicker();

    await confirmDate(new Date(2027, 2, 14, hour, 30));

    expect(onChange.mock.calls).toEqual([['2027-03-14']]);
  });

  test('keeps its value when the picker is cancelled', async () => {
    await openPicker({ value: '2041-10-31' });

    await cancelPicker();

    expect(onChange).not.toHaveBeenCalled();
  });

  test('reports null when cleared', async () => {
    await renderField({ value: '2041-10-31' });

    await pressButton('Clear date: Drink by');

    expect(onChange.mock.calls).toEqual([[null]]);
  });
});
