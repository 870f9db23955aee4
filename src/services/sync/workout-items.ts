import {
    achievementSchema,
    WORKOUT_FORMAT_VERSION,
    workoutSummarySchema,
    type WorkoutChange,
    type WorkoutUpload,
} from '@rubato/contract';
import { getErrorCode, type AccountBackend } from '@/ports/backend';
import { isUnsent } from '@/workout/send-status';
import { STATUS_FIELDS, type StatusField, type Workout } from '@/workout/workout';
import type { HealthService } from '../account/health';
import type { SessionService } from '../account/session';
import type { HistoryRepository } from '../history-repository';
import { applyCloudChange } from './cloud-change';
import type { OutboxItem } from './outbox';

/** The outbox items of saved workouts: the cloud copy, the score and the health record. */
export class WorkoutItems {
    constructor(
        private readonly session: SessionService,
        private readonly repository: HistoryRepository,
        private readonly health: HealthService,
    ) {}

    listItems(): OutboxItem[] {
        const userId = this.session.getAccountId();
        if (!userId) return [];
        return this.repository.listWorkouts(userId).flatMap((workout) => {
            const unsentFields = STATUS_FIELDS.filter((field) => isUnsent(workout[field]));
            return unsentFields.map((field) => this.createItem(userId, workout.id, field));
        });
    }

    private createItem(userId: string, id: string, field: StatusField): OutboxItem {
        const { session, repository } = this;
        const findWorkout = () =>
            session.getAccountId() === userId ? repository.findWorkout(id) : undefined;
        return {
            key: `${field}.${id}`,
            getStatus: () => findWorkout()?.[field] ?? 'none',
            setStatus: (status) => repository.updateWorkout({ id, userId }, { [field]: status }),
            send: async () => {
                const workout = findWorkout();
                if (!workout) return;
                if (field === 'cloudStatus') await this.sendCloudCopy(userId, workout);
                else if (field === 'leaderboardStatus') await this.sendScore(userId, workout);
                else await this.sendHealthRecord(userId, workout);
            },
        };
    }

    private async sendCloudCopy(userId: string, workout: Workout): Promise<void> {
        const change = await this.session.callBackendAs(userId, (backend) =>
            this.uploadWorkout(backend, workout),
        );
        applyCloudChange(this.repository, userId, change);
    }

    private async uploadWorkout(backend: AccountBackend, workout: Workout): Promise<WorkoutChange> {
        const upload: WorkoutUpload = {
            formatVersion: WORKOUT_FORMAT_VERSION,
            summary: workoutSummarySchema.parse(workout),
            achievements: this.repository
                .listAchievements()
                .filter(({ userId }) => userId === workout.userId)
                .map((achievement) => achievementSchema.parse(achievement)),
        };
        const isEdited = [workout.titleUpdatedAt, workout.notesUpdatedAt].some(
            (time) => time !== workout.endedAt,
        );
        if (isEdited) {
            try {
                return await backend.uploadWorkout(upload);
            } catch (error) {
                if (getErrorCode(error) !== 'trackRequired') throw error;
            }
        }
        return backend.uploadWorkout({ ...upload, track: this.repository.readTrack(workout) });
    }

    private async sendScore(userId: string, workout: Workout): Promise<void> {
        const score = this.repository.computeValidScore(workout);
        if (score)
            await this.session.callBackendAs(userId, (backend) => backend.submitScore(score));
        this.repository.updateWorkout(workout, { leaderboardStatus: score ? 'sent' : 'none' });
    }

    private async sendHealthRecord(userId: string, workout: Workout): Promise<void> {
        const healthStatus = await this.health.sendWorkout(userId, workout);
        const isCancelled = this.repository.findWorkout(workout.id)?.healthStatus !== 'pending';
        if (!isCancelled) this.repository.updateWorkout(workout, { healthStatus });
    }
}
