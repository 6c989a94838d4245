export interface LockServices {}
