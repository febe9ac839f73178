import { Chip, HorizontalScroll } from '../../../components';
import { useRequestSuggestions } from '../api';

export function SuggestionChips({ isOffer, selectedTask, onSelect }) {
  const { data: suggestions = [] } = useRequestSuggestions({ isOffer });
  if (suggestions.length === 0) return null;
  return (
    <HorizontalScroll>
      {suggestions.map((suggestion) => (
        <Chip
          key={suggestion.task}
          label={suggestion.task}
          isSelected={suggestion.task === selectedTask}
          onPress={() => onSelect(suggestion)}
        />
      ))}
    </HorizontalScroll>
  );
}
