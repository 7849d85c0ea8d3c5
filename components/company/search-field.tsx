import { Field, type FieldProps } from '@/components/ui/field';
import { MAX_QUERY_LENGTH } from '@/core/company/directory';

export function SearchField(props: FieldProps) {
  return (
    <Field
      maxLength={MAX_QUERY_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      clearButtonMode="always"
      enterKeyHint="search"
      {...props}
    />
  );
}
