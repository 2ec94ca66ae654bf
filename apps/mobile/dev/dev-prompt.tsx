import type { ComponentType, ReactNode } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { createStore, useStore } from 'zustand';

import { Button, Card, Column, SPACING, Text } from '../src/ui';

type Prompt = { title: string; message: string; choices: string[] };

const promptStore = createStore<(Prompt & { onChoose: (choice: string) => void }) | null>(() => null);

/** Stands in for a system dialog, and resolves to the selected choice. */
export function showDevPrompt(prompt: Prompt): Promise<string> {
  return new Promise((resolve) => {
    function onChoose(choice: string): void {
      promptStore.setState(null, true);
      resolve(choice);
    }
    promptStore.setState({ ...prompt, onChoose }, true);
  });
}

function DevPrompt(): ReactNode {
  const prompt = useStore(promptStore);
  if (!prompt) {
    return null;
  }
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent>
      <Column isFlexible justify="center" style={styles.backdrop}>
        <Card>
          <Text variant="heading">{prompt.title}</Text>
          <Text variant="secondary" color="textSecondary">
            {prompt.message}
          </Text>
          {prompt.choices.map((choice) => (
            <Button key={choice} isCompact variant="secondary" label={choice} onPress={() => prompt.onChoose(choice)} />
          ))}
        </Card>
      </Column>
    </Modal>
  );
}

export function addDevPrompt(Root: ComponentType): ComponentType {
  return function DevRoot() {
    return (
      <>
        <Root />
        <DevPrompt />
      </>
    );
  };
}

const styles = StyleSheet.create({ backdrop: { padding: SPACING.section, backgroundColor: 'rgba(0, 0, 0, 0.4)' } });
