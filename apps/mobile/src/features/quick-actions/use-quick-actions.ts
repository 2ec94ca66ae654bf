import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { type Action, setItems } from 'expo-quick-actions';
import { useQuickAction } from 'expo-quick-actions/hooks';
import { router } from 'expo-router';
import { use, useEffect } from 'react';
import { Platform } from 'react-native';

import { getIosLaunchAction } from '../../device/launch-action';
import { IsAppUnlockedContext } from '../app-lock/app-lock-gate';

type ChosenAction = Pick<Action, 'id'>;

// The Android icons are resources that the plugin in app.json generates.
const QUICK_ACTIONS: Action[] = [
  {
    id: 'scan',
    title: 'Scan receipt',
    icon: Platform.select({ ios: 'symbol:doc.text.viewfinder', android: 'shortcut_scan' }),
  },
  {
    id: 'manual',
    title: 'Manual entry',
    icon: Platform.select({ ios: 'symbol:square.and.pencil', android: 'shortcut_manual' }),
  },
];

// The library reports the action that launched the app again on each mount, such as after the next sign-in.
const handledActions = new WeakSet<ChosenAction>();

function openActionScreen({ id }: ChosenAction): void {
  if (id === 'scan') {
    // The screen checks the plan and the connection itself.
    router.navigate('/scan');
  } else {
    // `navigate` would replace the parameters of an open editor, and so discard its changes.
    router.push('/entry');
  }
}

/** Registers the home-screen quick actions. A chosen one waits until `canNavigate` is true and the app is unlocked. */
export function useQuickActions(canNavigate: boolean): void {
  const action = useQuickAction() ?? getIosLaunchAction();
  const isUnlocked = use(IsAppUnlockedContext);
  const { dismissAll: dismissSheets } = useBottomSheetModal();

  useEffect(() => {
    setItems(QUICK_ACTIONS).catch((error: unknown) => console.warn('Quick actions were not registered', error));
  }, []);

  useEffect(() => {
    if (action && canNavigate && isUnlocked && !handledActions.has(action)) {
      handledActions.add(action);
      dismissSheets();
      openActionScreen(action);
    }
  }, [action, canNavigate, isUnlocked, dismissSheets]);
}
