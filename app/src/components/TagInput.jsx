import { cleanLine, foldForSearch, uniqueIgnoringCase } from '@lead-capture/core';
import { useState } from 'react';
import { Chip, ChipGroup, IconButton, Stack, TextField } from '../design-system';
import { useDeviceQuery } from '../hooks/device';

const MOST_SUGGESTIONS = 8;

function suggestionsFor(typed, teamTags, chosen) {
  const taken = chosen.map((tag) => tag.toLowerCase());
  return teamTags
    .filter((tag) => !taken.includes(tag.toLowerCase()))
    .filter((tag) => foldForSearch(tag).includes(foldForSearch(typed)))
    .slice(0, MOST_SUGGESTIONS);
}

/** The tag being typed is already the last one in `value`, so saving at any moment keeps it. */
export function TagInput({ label, value, onChange, error }) {
  const teamTags = useDeviceQuery(['records', 'tags'], (device) => device.people.tags()).data ?? [];
  const [text, setText] = useState('');
  const typed = cleanLine(text);
  const confirmed = typed && value.at(-1) === typed ? value.slice(0, -1) : value;
  const suggestions = suggestionsFor(typed, teamTags, confirmed);

  const asTheTeamSpellsIt = (tag) =>
    teamTags.find((known) => known.toLowerCase() === tag.toLowerCase()) ?? tag;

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
  const without = (tag) => confirmed.filter((other) => other !== tag);

  return (
    <Stack gap="xs">
      <TextField
        label={label}
        icon="tag-outline"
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
            <IconButton variant="plain" icon="plus" label="Add tag" onPress={() => add(typed)} />
          ) : null
        }
      />
      {confirmed.length + suggestions.length > 0 ? (
        <ChipGroup label="Chosen and suggested">
          {confirmed.map((tag, index) => (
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
