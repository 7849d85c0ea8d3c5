import { union, without } from 'es-toolkit';
import { useState } from 'react';

import { Chip } from '@/components/ui/chip';
import { Row } from '@/components/ui/layout';
import { Section } from '@/components/ui/section';
import { COMMON_TAGS, MAX_TAGS, withTag } from '@/core/profile/tags';

import { OwnTagSheet } from './own-tag-sheet';

type Props = { tags: string[]; onChange: (tags: string[]) => void };

export function TagPicker({ tags, onChange }: Props) {
  const [isTyping, setTyping] = useState(false);
  const isFull = tags.length >= MAX_TAGS;
  const add = (tag: string) => onChange(withTag(tags, tag));

  return (
    <Section title="Interests" aside={`${tags.length} of ${MAX_TAGS}`}>
      <Row wrap>
        {union(COMMON_TAGS, tags).map((tag) => {
          const isChosen = tags.includes(tag);
          return (
            <Chip
              key={tag}
              label={tag}
              selected={isChosen}
              disabled={isFull && !isChosen}
              onPress={() => (isChosen ? onChange(without(tags, tag)) : add(tag))}
            />
          );
        })}
        <Chip label="Add your own" icon="add" disabled={isFull} onPress={() => setTyping(true)} />
      </Row>
      {isTyping && <OwnTagSheet onAdd={add} onClose={() => setTyping(false)} />}
    </Section>
  );
}
