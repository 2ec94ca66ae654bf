import { getNameKey, MAX_TAG_NAME_LENGTH, normalizeText } from '@expense-tracker/domain';
import { compact, uniqBy, xorBy } from 'es-toolkit';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';

import { Button, Chip, ChipGroup, Icon, TextField, useFormSheetGuard } from '../../ui';
import { useReplicaView } from '../account/use-account';

type TagPickerProps = {
  selectedNames: string[];
  doneLabel?: string;
  onChange: (names: string[]) => void;
  /** `names` includes a name that was typed but not yet added. */
  onDone: (names: string[]) => void;
};

/** Selects tags by name. A name that is typed and does not exist yet is offered as a new tag. */
export function TagPicker({ selectedNames, doneLabel = 'Done', onChange, onDone }: TagPickerProps): ReactNode {
  const { tags } = useReplicaView();
  const [text, setText] = useState('');
  const typedName = text.trim();
  const selectedKeys = selectedNames.map(getNameKey);
  const names = uniqBy([...tags.map(({ name }) => name), ...selectedNames], getNameKey);
  const matchingNames = names.filter((name) => normalizeText(name).includes(normalizeText(typedName)));
  const selectedAndTypedNames = uniqBy(compact([...selectedNames, typedName]), getNameKey);
  const isNewName = typedName !== '' && !names.some((name) => getNameKey(name) === getNameKey(typedName));
  useFormSheetGuard(typedName !== '');

  function toggleName(name: string): void {
    onChange(xorBy(selectedNames, [name], getNameKey));
    setText('');
  }

  function addTypedName(): void {
    onChange(selectedAndTypedNames);
    setText('');
  }

  function finishSelection(): void {
    addTypedName();
    onDone(selectedAndTypedNames);
  }

  return (
    <>
      <TextField
        label="Find or create a tag"
        placeholder="A trip, a client, a project"
        value={text}
        onChangeText={setText}
        onSubmitEditing={addTypedName}
        maxLength={MAX_TAG_NAME_LENGTH}
        enterKeyHint="done"
      />
      <ChipGroup>
        {matchingNames.map((name) => (
          <Chip
            key={name}
            label={name}
            variant={selectedKeys.includes(getNameKey(name)) ? 'selected' : 'surface'}
            onPress={() => toggleName(name)}
          />
        ))}
        {isNewName && (
          <Chip
            label={`Create “${typedName}”`}
            leading={<Icon icon={Plus} color="primary" size={16} />}
            onPress={addTypedName}
          />
        )}
      </ChipGroup>
      <Button label={doneLabel} onPress={finishSelection} />
    </>
  );
}
