import { MAX_SEARCH_LENGTH } from '@geofence/contract';
import { useTranslation } from 'react-i18next';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface Props extends TextFieldProps {
  value: string;
  onChangeText(text: string): void;
}

export function SearchField(props: Props) {
  const { t } = useTranslation();
  return (
    <TextField
      labelHidden
      placeholder={props.label}
      autoCapitalize="none"
      enterKeyHint="search"
      maxLength={MAX_SEARCH_LENGTH}
      trailing={
        props.value ? (
          <IconButton
            icon="close-circle"
            color="secondaryText"
            label={t('common.search.clear')}
            onPress={() => props.onChangeText('')}
          />
        ) : (
          <Icon name="magnify" />
        )
      }
      {...props}
    />
  );
}
