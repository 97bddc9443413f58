import { executeTask } from './deviceCommands';
import { DeviceError } from './DeviceError';
import type { RegisterDevice } from './RegisterDevice';
import { parseTask, type Task } from './taskSchemas';

export const REGISTER_MODES = [
  'fiscalised',
  'pending',
  'failed',
  'unreachable',
  'no_paper',
  'response_lost',
  'paper_ends',
  'queue_blocked',
  'device_disconnects',
  'content_rejected',
  'unknown_error',
  'short_documents',
  'number_only',
  'marking_rejected',
  'marking_unavailable',
] as const;
export type RegisterMode = (typeof REGISTER_MODES)[number];

export const MODE_DESCRIPTIONS: Record<RegisterMode, string> = {
  fiscalised: 'works normally',
  pending: 'accepts tasks and does not finish them',
  failed: 'rejects each receipt with error 143',
  unreachable: 'drops every connection',
  no_paper: 'rejects printing with error 44',
  response_lost: 'executes a task, then drops that connection',
  paper_ends: 'registers the next receipt unprinted, then switches to no_paper',
  queue_blocked: 'registers the next receipt and reports it as blocked',
  device_disconnects: 'registers each receipt and reports error 2',
  content_rejected: 'rejects the next receipt and its retries with error 190',
  unknown_error: 'rejects the next receipt and its retries with error 999',
  short_documents: 'registers each receipt, reports error 2 and reads it back without tags',
  number_only: 'reports only the document number of each receipt',
  marking_rejected: 'rejects the next marking code for good, then switches to fiscalised',
  marking_unavailable: 'rejects each check of marking codes with error 414',
};

export interface TaskJson {
  type: string;
  [field: string]: unknown;
}

interface TaskResult {
  status: 'wait' | 'inProgress' | 'blocked' | 'ready' | 'error' | 'interrupted' | 'canceled';
  error: { code: number; description: string };
  result?: object | null;
}

interface QueuedRequest {
  uuid: string;
  tasks: TaskJson[];
  /** Set when the request has finished. */
  results?: TaskResult[];
}

const NO_ERROR = { code: 0, description: 'Ошибок нет' };
const INTERRUPTED_RESULT: TaskResult = {
  status: 'interrupted',
  error: { code: 502, description: 'Выполнение прервано из-за предыдущих ошибок' },
  result: null,
};
const CANCELED_RESULT: TaskResult = {
  status: 'canceled',
  error: { code: 503, description: 'Задание отменено' },
  result: null,
};

/** The request queue of an ATOL Web Requests server, with switchable faults. */
export class EmulatedRegister {
  /** Every task that the device has executed, as it was received. */
  readonly executedTasks: TaskJson[] = [];
  private readonly requests = new Map<string, QueuedRequest>();
  private queue: QueuedRequest[] = [];
  private currentMode: RegisterMode = 'fiscalised';
  private blockedRequest: QueuedRequest | undefined;
  /** Tag 1084 of the receipt that the current mode rejects. */
  private rejectedReceiptId: string | undefined;

  constructor(readonly device: RegisterDevice) {}

  get mode(): RegisterMode {
    return this.currentMode;
  }

  get blockedUuid(): string | undefined {
    return this.blockedRequest?.uuid;
  }

  get queueLength(): number {
    return this.queue.length;
  }

  /** The executed receipts, shift reports and cash tasks. */
  listDocuments(): TaskJson[] {
    return this.executedTasks.filter(({ type }) => /^(sell|cash|openShift|closeShift)/.test(type));
  }

  setMode(mode: RegisterMode): void {
    this.currentMode = mode;
    this.device.hasPaper = mode !== 'no_paper';
    this.device.readsShortDocuments = mode === 'short_documents';
    this.device.isMarkingRegistered = mode !== 'marking_unavailable';
    this.rejectedReceiptId = undefined;
    if (mode !== 'queue_blocked') {
      this.blockedRequest = undefined;
    }
    this.processQueue();
  }

  /** Returns false when `uuid` exists already. */
  addRequest(uuid: string, tasks: TaskJson[]): boolean {
    if (this.requests.has(uuid)) {
      return false;
    }

    const request = { uuid, tasks };
    this.requests.set(uuid, request);
    this.queue.push(request);
    this.processQueue();
    return true;
  }

  findResults(uuid: string): TaskResult[] | undefined {
    const request = this.requests.get(uuid);
    if (!request) {
      return undefined;
    }
    if (request === this.blockedRequest) {
      return request.tasks.map(() => ({ status: 'blocked', error: new DeviceError(2).body }));
    }

    const status = request === this.queue[0] && !this.blockedRequest ? 'inProgress' : 'wait';
    return request.results ?? request.tasks.map(() => ({ status, error: NO_ERROR }));
  }

  /** Returns false unless the request was still waiting. */
  cancelRequest(uuid: string): boolean {
    const request = this.requests.get(uuid);
    if (!request || this.findResults(uuid)?.[0]?.status !== 'wait') {
      return false;
    }

    request.results = request.tasks.map(() => CANCELED_RESULT);
    this.queue = this.queue.filter((queuedRequest) => queuedRequest !== request);
    return true;
  }

  /** Loses the server's request records, as a reinstallation does. The device keeps its data. */
  eraseRequests(): void {
    this.requests.clear();
    this.queue = [];
    this.blockedRequest = undefined;
  }

  private processQueue(): void {
    while (this.mode !== 'pending' && !this.blockedRequest) {
      const request = this.queue.shift();
      if (!request) {
        return;
      }

      request.results = [];
      for (const taskJson of request.tasks) {
        const hasFailed = request.results.some(({ status }) => status !== 'ready');
        request.results.push(hasFailed ? INTERRUPTED_RESULT : this.runTask(request, taskJson));
      }
    }
  }

  private runTask(request: QueuedRequest, taskJson: TaskJson): TaskResult {
    try {
      const task = parseTask(taskJson);
      this.applyRejection(task);

      const result = executeTask(this.device, task);
      this.executedTasks.push(taskJson);

      return {
        status: 'ready',
        error: NO_ERROR,
        result: 'items' in task ? { ...result, ...this.applyReceiptFault(request) } : result,
      };
    } catch (error) {
      if (error instanceof DeviceError) {
        return { status: 'error', error: error.body, result: null };
      }
      throw error;
    }
  }

  /** Applies a fault that precedes the execution of a task. */
  private applyRejection(task: Task): void {
    if (task.type === 'validateMarks' && task.params[0] && this.mode === 'marking_rejected') {
      this.device.markingTable.rejectedCodes.add(task.params[0].imc);
      this.currentMode = 'fiscalised';
    }
    if (!('items' in task)) {
      return;
    }
    if (this.mode === 'failed') {
      throw new DeviceError(143);
    }

    if (this.mode === 'content_rejected' || this.mode === 'unknown_error') {
      const receiptId = task.items.find((item) => item.type === 'userAttribute')?.value;
      this.rejectedReceiptId ??= receiptId;
      if (receiptId === this.rejectedReceiptId) {
        throw new DeviceError(this.mode === 'content_rejected' ? 190 : 999);
      }
    }
  }

  /** Applies a fault that follows the registration of a receipt. Returns fields of its result. */
  private applyReceiptFault(request: QueuedRequest): object {
    switch (this.mode) {
      case 'device_disconnects':
      case 'short_documents':
        throw new DeviceError(2);
      case 'queue_blocked':
        this.blockedRequest = request;
        return { warnings: { notPrinted: false, recovered: true } };
      case 'number_only':
        return {
          fiscalParams: { fiscalDocumentNumber: this.device.storage.lastDocumentNumber },
          warnings: { recovered: true },
        };
      case 'paper_ends':
        this.currentMode = 'no_paper';
        this.device.hasPaper = false;
        this.device.hasUnprintedDocument = true;
        return { warnings: { notPrinted: true } };
      default:
        return { warnings: { notPrinted: false } };
    }
  }
}
