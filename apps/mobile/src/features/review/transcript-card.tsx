import { type Draft, MAX_MESSAGE_LENGTH } from '@expense-tracker/domain';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import Mic from 'lucide-react-native/icons/mic';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { getErrorMessage } from '../../api/network-error';
import {
  Button,
  Card,
  Column,
  Icon,
  IconTile,
  Row,
  Sheet,
  SPACING,
  Text,
  TextField,
  Touchable,
  useSheet,
} from '../../ui';
import { useAccount } from '../account/use-account';
import { useDraftActions } from '../drafts/use-draft-actions';

/** Shows what was heard. A corrected transcript becomes a new batch, which replaces `drafts`. */
export function TranscriptCard({ transcript, drafts }: { transcript: string; drafts: Draft[] }): ReactNode {
  const { api } = useAccount();
  const { discardDrafts } = useDraftActions();
  const { openSheet, control } = useSheet();
  const [text, setText] = useState(transcript);
  const correction = useMutation({
    async mutationFn() {
      const batchId = randomUUID();
      await api.requestJson('POST', `/extract?batchId=${batchId}`, { text, source: 'voice' });
      discardDrafts(drafts);
      return batchId;
    },
  });

  function showBatch(batchId: string): void {
    control.onClose();
    router.setParams({ batchId, draftId: undefined });
  }

  return (
    <>
      <Touchable aria-label={`You said: ${transcript}. Correct it`} onPress={openSheet}>
        <Card>
          <Row gap="gap">
            <IconTile icon={Mic} />
            <Column isFlexible>
              <Text variant="caption" color="textSecondary">
                You said
              </Text>
              <Text weight="medium">“{transcript}”</Text>
            </Column>
            <Icon icon={PencilLine} color="primary" size={18} />
          </Row>
        </Card>
      </Touchable>
      <Sheet title="Correct the transcript" {...control}>
        <TextField
          multiline
          label="What you said"
          value={text}
          onChangeText={setText}
          maxLength={MAX_MESSAGE_LENGTH}
          error={correction.isError ? getErrorMessage(correction.error) : undefined}
          style={styles.input}
        />
        <Button
          label="Read it again"
          isDisabled={text.trim() === '' || text === transcript}
          isLoading={correction.isPending}
          onPress={() => correction.mutate(undefined, { onSuccess: showBatch })}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ input: { height: 116, paddingVertical: SPACING.gap, textAlignVertical: 'top' } });
