import { router, type Href } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Touchable } from '../buttons/touchable';
import { LabeledRow } from '../layout/labeled-row';
import { groupRowStyles } from '../layout/row-group';
import { Icon } from '../typography/icon';

interface LinkRowProps {
    href: Href;
    icon: LucideIcon;
    title: string;
    subtitle?: string;
}

/** A row of a `RowGroup` that opens a sub-page. */
export function LinkRow({ href, ...label }: LinkRowProps) {
    return (
        <Touchable onPress={() => router.navigate(href)} style={groupRowStyles.content}>
            <LabeledRow {...label}>
                <Icon icon={ChevronRight} color="textMuted" />
            </LabeledRow>
        </Touchable>
    );
}
