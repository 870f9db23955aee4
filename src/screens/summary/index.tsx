import { useEffect, useState } from 'react';
import { Card } from '@/components/layout/card';
import { LabeledRow } from '@/components/layout/labeled-row';
import { Screen } from '@/components/layout/screen';
import { ACHIEVEMENT_ICONS } from '@/components/workout/achievement-icons';
import { ResultCard } from '@/components/workout/result-card';
import { TotalsCard } from '@/components/workout/totals-card';
import { useAppStore } from '@/hooks/use-app-store';
import { useServices } from '@/hooks/use-services';
import { t } from '@/locale';
import type { FinishedWorkout } from '@/services/workout/summary';
import { GapChartCard } from './components/gap-chart-card';
import { SubmissionCard } from './components/submission-card';
import { SummaryActions } from './components/summary-actions';

export function SummaryScreen() {
    const { summary } = useServices();
    const units = useAppStore('profile', (profile) => profile.units);
    const [finished, setFinished] = useState<FinishedWorkout | null>(null);

    useEffect(() => void summary.loadFinishedWorkout().then(setFinished), [summary]);

    if (!finished) return null;
    const { workout, newAchievements } = finished;
    return (
        <Screen
            kind="standalone"
            title={workout.title}
            footer={<SummaryActions finished={finished} />}
        >
            <ResultCard workout={workout} units={units} />
            <TotalsCard workout={workout} units={units} />
            {workout.distanceM > 0 && <GapChartCard finished={finished} units={units} />}
            {newAchievements.map(({ code }) => (
                <Card key={code} accessible>
                    <LabeledRow
                        icon={ACHIEVEMENT_ICONS[code]}
                        iconColor="green"
                        title={t(`achievements.names.${code}`)}
                        subtitle={t('workout.summary.achievementPending')}
                    />
                </Card>
            ))}
            <SubmissionCard />
        </Screen>
    );
}
