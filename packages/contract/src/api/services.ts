import { z } from 'zod';
import { gameNetworkNameSchema } from './game-network';

/** The outside services that the operator has configured. The app offers only these. */
export const configuredServicesSchema = z.object({
    gameNetworks: z.array(gameNetworkNameSchema),
    health: z.object({ name: z.string() }).nullable(),
});
export type ConfiguredServices = z.infer<typeof configuredServicesSchema>;
