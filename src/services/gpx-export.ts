import { t } from '@/locale';
import { formatFileTimestamp } from '@/locale/dates';
import { createGpx } from '@/workout/gpx';
import type { Workout } from '@/workout/workout';
import type { ServiceContext } from './context';
import type { HistoryService } from './history';

export class GpxExportService {
    constructor(
        private readonly context: ServiceContext,
        private readonly history: HistoryService,
    ) {}

    /** Opens the share sheet. If that fails, tells the user instead of rejecting. */
    async shareWorkout(workout: Workout): Promise<void> {
        const { ports, stores, diagnostics } = this.context;
        const timestamp = formatFileTimestamp(workout.startedAt, workout.utcOffsetMin);
        try {
            await ports.fileSharer.shareFile({
                name: `rubato-${workout.activity}-${timestamp}.gpx`,
                mimeType: 'application/gpx+xml',
                content: createGpx(workout, this.history.readTrack(workout)),
            });
        } catch (error) {
            diagnostics.logFailure('fileSharer.shareFile', error);
            stores.toast.setState({ message: t('workoutDetail.shareFailed') });
        }
    }
}
