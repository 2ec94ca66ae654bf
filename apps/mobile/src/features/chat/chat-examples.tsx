import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';

import { Chip, Column, EmptyState, IconTile } from '../../ui';

const EXAMPLE_MESSAGES = ['Coffee 4.50', 'Taxi $20 and lunch $14 yesterday', 'Acme paid me 900 #business'];

export function ChatExamples({ onSelect }: { onSelect: (text: string) => void }): ReactNode {
  return (
    <EmptyState
      illustration={<IconTile icon={MessageCircle} size={72} />}
      title="Say it your way"
      message="One transaction or several, in any currency."
      action={
        <Column align="center">
          {EXAMPLE_MESSAGES.map((text) => (
            <Chip key={text} label={text} onPress={() => onSelect(text)} />
          ))}
        </Column>
      }
    />
  );
}
