import { Image, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import logoImage from '../../../assets/logo.png';
import { AppText } from '../../components/AppText.jsx';
import { GradientFill } from '../../components/GradientFill.jsx';
import { ScreenContainer } from '../../components/Screen.jsx';
import { ScreenScrollView } from '../../components/ScreenContent.jsx';
import { SPACING } from '../../constants/layout.js';
import { SignInForm } from './SignInForm.jsx';

function BrandHeading() {
    return (
        <View style={styles.brand}>
            <Image aria-hidden source={logoImage} style={styles.logo} />
            <AppText role="heading" variant="display" color="onGradient">
                Crewdue
            </AppText>
            <AppText color="onGradient" style={styles.centredText}>
                Your team’s tasks and meetings
            </AppText>
        </View>
    );
}

export function SignInScreen() {
    const { top } = useSafeAreaInsets();
    return (
        <ScreenContainer>
            <View style={{ height: top }}>
                <GradientFill gradient="headerGradient" />
            </View>
            <ScreenScrollView header={<BrandHeading />}>
                <SignInForm />
                <AppText variant="caption" color="textSecondary" style={styles.centredText}>
                    Forgot your password? Reset it in your CRM, or ask your admin.
                </AppText>
            </ScreenScrollView>
        </ScreenContainer>
    );
}

const styles = StyleSheet.create({
    brand: { alignItems: 'center', paddingTop: 40, paddingBottom: SPACING.lg },
    logo: { width: 72, height: 72 },
    centredText: { paddingHorizontal: SPACING.lg, textAlign: 'center' },
});
