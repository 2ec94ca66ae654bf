import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Chip, OptionRow, Row, RowGroup, Sheet, useSheet } from '../../ui';
import { useReplicaView } from '../account/use-account';
import { PeriodStepper, PeriodUnitPicker } from '../charts/period-picker';
import type { ScopeControl } from './use-report-scope';

const UNFILTERED_LABEL = 'All transactions';

function TagChip({ tag, onSelectTag }: Pick<ScopeControl, 'tag' | 'onSelectTag'>): ReactNode {
  const { tags } = useReplicaView();
  const { openSheet, control } = useSheet();
  if (tags.length === 0) {
    return null;
  }

  function selectTag(tagId: string | undefined): void {
    control.onClose();
    onSelectTag(tagId);
  }

  return (
    <>
      <Chip
        label={tag?.name ?? 'Tag'}
        accessibilityLabel={`Tag: ${tag?.name ?? UNFILTERED_LABEL}`}
        variant={tag ? 'selected' : 'surface'}
        trailingIcon={ChevronDown}
        onPress={openSheet}
      />
      <Sheet title="Limit to one tag" {...control}>
        <RowGroup>
          <OptionRow title={UNFILTERED_LABEL} isSelected={!tag} onPress={() => selectTag(undefined)} />
          {tags.map(({ id, name }) => (
            <OptionRow key={id} title={name} isSelected={id === tag?.id} onPress={() => selectTag(id)} />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}

export function ScopePicker({ selection, onSelectPeriod, ...tagProps }: ScopeControl): ReactNode {
  return (
    <>
      <PeriodUnitPicker selection={selection} onChange={onSelectPeriod} />
      <Row gap="small" justify="space-between" style={styles.controls}>
        <PeriodStepper selection={selection} onChange={onSelectPeriod} />
        <TagChip {...tagProps} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ controls: { flexWrap: 'wrap' } });
