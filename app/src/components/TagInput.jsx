import { cleanLine, foldForSearch, uniqueIgnoringCase } from '@lead-capture/core';
import { useState } from 'react';
import { CellField, Chip, ChipGroup, GlyphButton, InputField, Stack } from '../design-system';
import * as cacheKey from '../hooks/cacheKeys';
import { useDeviceQuery } from '../hooks/device';

const MOST_SUGGESTIONS = 8;

const isSameTag = (a, b) => a.toLowerCase() === b.toLowerCase();

const IconField = (props) => <InputField icon="tag-outline" {...props} />;

function suggestionsFor(typed, teamTags, chosen) {
  return teamTags
    .filter((tag) => !chosen.some((taken) => isSameTag(taken, tag)))
    .filter((tag) => foldForSearch(tag).includes(foldForSearch(typed)))
    .slice(0, MOST_SUGGESTIONS);
}

/**
 * The tag being typed is already the last one in `value`, so saving at any moment keeps it.
 * `ready` tags stand above the field, to be switched on and off.
 */
export function TagInput({ label, value, onChange, error, ready = [], compact }) {
  const teamTags = useDeviceQuery(cacheKey.allTags(), (device) => device.people.tags()).data ?? [];
  const [text, setText] = useState('');
  const typed = cleanLine(text);
  const confirmed = typed && value.at(-1) === typed ? value.slice(0, -1) : value;
  const suggestions = suggestionsFor(typed, teamTags, [...confirmed, ...ready]);
  const removable = confirmed.filter((tag) => !ready.some((one) => isSameTag(one, tag)));

  const asTheTeamSpellsIt = (tag) =>
    [...ready, ...teamTags].find((known) => isSameTag(known, tag)) ?? tag;

  function change(tags, nextText) {
    const whole = uniqueIgnoringCase(tags.map(cleanLine).filter(Boolean));
    setText(nextText);
    onChange([...whole, cleanLine(nextText)].filter(Boolean));
  }

  function type(nextText) {
    const parts = nextText.split(/[,;\n]\s*/);
    const unfinished = parts.pop();
    change([...confirmed, ...parts.map(asTheTeamSpellsIt)], unfinished);
  }

  const add = (tag) => change([...confirmed, asTheTeamSpellsIt(tag)], '');
  const without = (tag) => confirmed.filter((other) => !isSameTag(other, tag));
  const isOn = (tag) => confirmed.some((other) => isSameTag(other, tag));
  const toggle = (tag) => change(isOn(tag) ? without(tag) : [...confirmed, tag], text);

  const Input = compact ? CellField : IconField;
  return (
    <Stack gap="xs">
      {ready.length > 0 ? (
        <ChipGroup label="The event’s tags">
          {ready.map((tag) => (
            <Chip
              key={tag}
              icon="tag-outline"
              label={tag}
              selected={isOn(tag)}
              onPress={() => toggle(tag)}
            />
          ))}
        </ChipGroup>
      ) : null}
      <Input
        label={label}
        placeholder="Add a tag"
        value={text}
        error={error}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={type}
        onSubmitEditing={() => add(typed)}
        trailing={
          typed ? (
            <GlyphButton variant="plain" icon="plus" label="Add tag" onPress={() => add(typed)} />
          ) : null
        }
      />
      {removable.length + suggestions.length > 0 ? (
        <ChipGroup label="Chosen and suggested">
          {removable.map((tag, index) => (
            <Chip key={index} label={tag} onRemove={() => change(without(tag), text)} />
          ))}
          {suggestions.map((tag) => (
            <Chip key={`add ${tag}`} icon="plus" label={tag} onPress={() => add(tag)} />
          ))}
        </ChipGroup>
      ) : null}
    </Stack>
  );
}
