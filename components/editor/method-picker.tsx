import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslate } from '@/contexts/settings';
import type { ProblemInput } from '@/lib/problem/input';
import { METHOD_IDS } from '@/lib/solver/spec';
import { Chip, ChipGroup } from '../ui/chip';
import { Text } from '../ui/text';

type Choice = Pick<ProblemInput, 'method'>;

export const MethodPicker = memo(function MethodPicker({
  method: chosen,
  onChange,
}: Choice & { onChange: (choice: Choice) => void }): ReactNode {
  const t = useTranslate();
  return (
    <View>
      <ChipGroup label={t('editor.method')}>
        {METHOD_IDS.map((method) => (
          <Chip
            key={method}
            testID={`method-${method}`}
            label={t(`method.${method}`)}
            isOn={method === chosen}
            onPress={() => onChange({ method })}
          />
        ))}
      </ChipGroup>
      <Text variant="note" tone="quiet">
        {t(`methodNote.${chosen}`)}
      </Text>
    </View>
  );
});
