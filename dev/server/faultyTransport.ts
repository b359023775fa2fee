import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

import type { Socket, SocketListeners, Transport } from '@/services';

import type { SimulatedDevice } from '../device/simulatedDevice';
import type { Fault } from './faults';
import { getRequestPath, Refusal, settleRefusal, settleResponse } from './replies';

const CAPTIVE_PORTAL_PAGE = '<!doctype html><title>Guest Wi-Fi</title><p>Accept the terms.</p>';

/** Applies the device's connection type and faults to the real or the in-memory server. */
export function createFaultyTransport(device: SimulatedDevice, transport: Transport): Transport {
  const isOffline = () => device.getState().connectionType === 'offline';

  const httpAdapter: AxiosAdapter = async (config) => {
    if (isOffline()) throw createNetworkError(config);
    const fault = consumeFault(device, config);
    switch (fault?.type) {
      case undefined:
        return transport.httpAdapter(config);
      case 'delay':
        await sleep(Math.min(fault.delayMs, config.timeout || Infinity));
        if (config.timeout && fault.delayMs >= config.timeout) throw createTimeoutError(config);
        return transport.httpAdapter(config);
      case 'timeout':
        throw createTimeoutError(config);
      case 'dropRequest':
        throw createNetworkError(config);
      case 'dropResponse':
        await Promise.allSettled([transport.httpAdapter(config)]);
        throw createNetworkError(config);
      case 'refuse':
        return settleRefusal(config, new Refusal(fault.status, fault.code));
      case 'captivePortal':
        return settleResponse(config, 200, CAPTIVE_PORTAL_PAGE, 'text/html');
    }
  };

  function openSocket(url: string, listeners: SocketListeners): Socket {
    if (isOffline()) {
      const failureTimer = setTimeout(listeners.onClose);
      return { send: () => {}, close: () => clearTimeout(failureTimer) };
    }
    const unsubscribe = device.subscribeToKey('connectionType', () => {
      if (!isOffline()) return;
      close();
      listeners.onClose();
    });
    const socket = transport.openSocket(url, {
      ...listeners,
      onClose() {
        unsubscribe();
        listeners.onClose();
      },
    });
    function close() {
      unsubscribe();
      socket.close();
    }
    return { send: socket.send, close };
  }

  return { httpAdapter, openSocket };
}

/** Returns the first fault that matches the request, and decrements its `remainingCount`. */
function consumeFault(
  device: SimulatedDevice,
  config: InternalAxiosRequestConfig,
): Fault | undefined {
  const { faults } = device.getState();
  const fault = faults.find(
    ({ method = config.method, pathPattern = '', remainingCount }) =>
      remainingCount !== 0 &&
      method === config.method &&
      new RegExp(pathPattern).test(getRequestPath(config)),
  );
  if (fault?.remainingCount) {
    const decrementedFault = { ...fault, remainingCount: fault.remainingCount - 1 };
    device.setState({ faults: faults.map((other) => (other === fault ? decrementedFault : other)) });
  }
  return fault;
}

function sleep(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

function createNetworkError(config: InternalAxiosRequestConfig): AxiosError {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK, config, {});
}

function createTimeoutError(config: InternalAxiosRequestConfig): AxiosError {
  const message = `timeout of ${config.timeout}ms exceeded`;
  return new AxiosError(message, AxiosError.ECONNABORTED, config, {});
}
