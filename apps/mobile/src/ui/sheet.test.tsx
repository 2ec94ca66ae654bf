import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { Button, FormSheet, SheetUnderlay, TextField, useFormSheetGuard, useSheet } from '.';

function NameForm({ onSave }) {
  const [name, setName] = useState('');
  useFormSheetGuard(name !== '');
  return (
    <>
      <TextField label="Name" value={name} onChangeText={setName} />
      <Button label="Save" onPress={onSave} />
    </>
  );
}

function TestScreen() {
  const { openSheet, control } = useSheet();
  return (
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <SheetUnderlay>
        <Button label="Open" onPress={openSheet} />
      </SheetUnderlay>
      <FormSheet title="Rename" {...control}>
        <NameForm onSave={control.onClose} />
      </FormSheet>
    </SafeAreaInsetsContext>
  );
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function pressAndroidBack() {
  const [, listener] = BackHandler.addEventListener.mock.lastCall;
  act(() => void listener());
}

function openFormWithText(text) {
  render(<TestScreen />);
  pressButton('Open');
  fireEvent.changeText(screen.getByLabelText('Name'), text);
}

beforeAll(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener');
});

describe('FormSheet', () => {
  it('closes an unchanged form on Android back', () => {
    openFormWithText('');

    pressAndroidBack();

    expect(screen.queryByRole('heading')).not.toBeOnTheScreen();
  });

  it('asks before Android back closes a changed form', () => {
    openFormWithText('Pets');

    pressAndroidBack();

    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });

  it("asks before the screen reader's escape gesture closes a changed form", () => {
    openFormWithText('Pets');

    fireEvent(screen.getByLabelText('Rename'), 'accessibilityEscape');

    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });

  it('keeps the text after "Keep editing"', () => {
    openFormWithText('Pets');
    pressAndroidBack();

    pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Pets');
  });

  it('closes both sheets after "Leave"', () => {
    openFormWithText('Pets');
    pressAndroidBack();

    pressButton('Leave');

    expect(screen.queryByRole('heading')).not.toBeOnTheScreen();
  });

  it('closes a saved form without asking', () => {
    openFormWithText('Pets');

    pressButton('Save');

    expect(screen.queryByRole('heading')).not.toBeOnTheScreen();
  });
});

describe('SheetUnderlay', () => {
  it('is hidden from TalkBack while a sheet is open', () => {
    openFormWithText('');

    expect(screen.queryByRole('button', { name: 'Open' })).not.toBeOnTheScreen();
  });

  it('is accessible again after the last sheet closes', () => {
    openFormWithText('Pets');
    pressAndroidBack();

    pressButton('Leave');

    expect(screen.getByRole('button', { name: 'Open' })).toBeOnTheScreen();
  });
});
