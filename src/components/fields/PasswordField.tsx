import { type ReactNode, useState } from 'react';

import { IconButton } from '../controls/IconButton';
import { verbatimCodec } from '../forms/codecs';
import { useFormContext } from '../forms/FormContext';
import { type InputFieldProps, TypedField } from './TypedField';

interface PasswordFieldProps extends InputFieldProps {
  autoComplete: 'current-password' | 'new-password';
}

/** Its value is the text as typed. The return key submits the form. */
export function PasswordField(props: PasswordFieldProps): ReactNode {
  const { submit } = useFormContext();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TypedField
      codec={verbatimCodec}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      onSubmitEditing={submit}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={isVisible ? 'Hide characters' : 'Show characters'}
          variant="plain"
          color="secondaryText"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
