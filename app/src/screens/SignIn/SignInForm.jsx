import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { AppButton } from '../../components/AppButton.jsx';
import { AppText } from '../../components/AppText.jsx';
import { Card } from '../../components/Card.jsx';
import { TextField } from '../../components/forms/TextField.jsx';
import { IconButton } from '../../components/IconButton.jsx';
import { Notice } from '../../components/Notice.jsx';
import { useIsOnline } from '../../hooks/useConnection.js';
import { useSession } from '../../hooks/useSession.js';
import { describeError, describeFieldError } from '../../utils/errorMessages.js';

const USERNAME_RULES = { validate: (text) => text.trim() !== '' || describeFieldError('username', 'required') };
const PASSWORD_RULES = { validate: (text) => text !== '' || describeFieldError('password', 'required') };
const CODE_RULES = {
    validate: (text) => Boolean(text?.trim()) || describeFieldError('second_factor_code', 'required'),
};

export function SignInForm() {
    const { signIn } = useSession();
    const isOnline = useIsOnline();
    const [errorMessage, setErrorMessage] = useState(null);
    const [isPasswordVisible, setIsPasswordVisible] = useState(false);
    const [isCodeRequired, setIsCodeRequired] = useState(false);
    const { control, handleSubmit, setFocus, formState } = useForm({
        defaultValues: { username: '', password: '' },
        // The code is sent only while its field is shown.
        shouldUnregister: true,
    });

    async function submitCredentials(credentials) {
        setErrorMessage(null);
        try {
            await signIn(credentials);
        } catch (error) {
            if (error.code === 'second_factor_required' && !isCodeRequired) {
                setIsCodeRequired(true);
            } else {
                setErrorMessage(
                    isCodeRequired && error.status === 401
                        ? 'That code is incorrect or has expired'
                        : describeError(error),
                );
            }
        }
    }

    function submitForm() {
        if (isOnline && !formState.isSubmitting) {
            handleSubmit(submitCredentials)();
        }
    }

    const credentialProps = {
        control,
        autoCapitalize: 'none',
        autoCorrect: false,
        onChange: () => setIsCodeRequired(false),
    };
    return (
        <Card>
            <View>
                <AppText role="heading" aria-level={2} variant="title">
                    Welcome
                </AppText>
                <AppText color="textSecondary">Use your CRM account.</AppText>
            </View>
            <TextField
                {...credentialProps}
                name="username"
                label="Username"
                rules={USERNAME_RULES}
                autoComplete="username"
                enterKeyHint="next"
                submitBehavior="submit"
                onSubmitEditing={() => setFocus('password')}
            />
            <TextField
                {...credentialProps}
                name="password"
                label="Password"
                rules={PASSWORD_RULES}
                autoComplete="current-password"
                secureTextEntry={!isPasswordVisible}
                enterKeyHint="go"
                onSubmitEditing={submitForm}
                accessory={
                    <IconButton
                        icon={isPasswordVisible ? 'eye-off' : 'eye'}
                        label={isPasswordVisible ? 'Hide characters' : 'Show characters'}
                        color="textSecondary"
                        onPress={() => setIsPasswordVisible(!isPasswordVisible)}
                    />
                }
            />
            {isCodeRequired && (
                <>
                    <Notice
                        icon="shield"
                        message="Your account needs a code from your authenticator app, email or SMS."
                    />
                    <TextField
                        autoFocus
                        control={control}
                        name="second_factor_code"
                        label="Verification code"
                        rules={CODE_RULES}
                        autoComplete="one-time-code"
                        inputMode="numeric"
                        onSubmitEditing={submitForm}
                    />
                </>
            )}
            {!isOnline && <Notice tone="warning" icon="wifi-off" message="No connection" />}
            {isOnline && errorMessage && <Notice tone="error" message={errorMessage} />}
            <AppButton label="Sign in" disabled={!isOnline} isBusy={formState.isSubmitting} onPress={submitForm} />
        </Card>
    );
}
