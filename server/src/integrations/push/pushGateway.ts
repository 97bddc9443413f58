/** Identifies one installation of the app to the operator's relay. */
export interface PushToken {
  user_id: string;
  value: string;
  platform: string;
}

/** A payload names its own destination: a phone number, or the tokens of signed-in devices. */
export type PushPayload =
  | { type: 'verification_code'; phone: string; code: string }
  | {
      type: 'notification';
      tokens: string[];
      id: string;
      title: string;
      body: string;
      link: string;
    };

export interface PushGateway {
  register(token: PushToken): Promise<void>;
  /** `userId` is the employee's `auth_user_id`. */
  send(userId: string, payload: PushPayload): Promise<void>;
}
