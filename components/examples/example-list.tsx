import { memo, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useTranslate } from '@/contexts/settings';
import { draftOf } from '@/lib/problem/draft';
import { EXAMPLES } from '@/lib/problem/examples';
import { useOpenProblem } from '../editor/open-problem';
import { ListRow } from '../ui/list-row';

export const ExampleList = memo(function ExampleList(): ReactNode {
  const t = useTranslate();
  const open = useOpenProblem();
  return (
    <ScrollView>
      {EXAMPLES.map((example) => (
        <ListRow
          key={example.id}
          testID="example-row"
          title={t(example.titleKey)}
          equation={example.equations.join(',  ')}
          note={t(example.descriptionKey)}
          onPress={() => open(draftOf(example, { exampleId: example.id }))}
        />
      ))}
    </ScrollView>
  );
});
