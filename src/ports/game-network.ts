export type GameNetworkProof =
    | {
          network: 'gameCenter';
          teamPlayerId: string;
          gamePlayerId: string;
          publicKeyUrl: string;
          /** Base64. */
          signature: string;
          /** Base64. */
          salt: string;
          timestampMs: number;
          /** The friends' game player ids. */
          friendIds: string[];
      }
    | { network: 'playGames'; serverAuthCode: string };

export interface GameNetwork {
    name: GameNetworkProof['network'];
    /** Signs the player in, and resolves with null if they cancel. The server checks the proof. */
    requestProof(): Promise<GameNetworkProof | null>;
}
