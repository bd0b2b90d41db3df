import type { DemoContext } from './demoContext.ts';
import { DEMO_ADMIN_NAME } from './demoPeople.ts';

/** The register is not enforced, so that every browser can show the demo's photos. */
export async function seedServiceDevices(demo: DemoContext): Promise<void> {
  const adminApi = demo.getApi(DEMO_ADMIN_NAME);
  demo.setTime(demo.getWorkday(30), '08:00');
  await adminApi.setDeviceEnforcement({ isEnforced: false });
  await demo.getApi('Priya Nair').requestDeviceApproval({ name: 'Possums tablet' });
  await demo.getApi('Mele Fonua').requestDeviceApproval({ name: 'Joeys tablet' });
  for (const { id } of (await adminApi.listServiceDevices({})).devices) {
    await adminApi.setDeviceStatus({ serviceDeviceId: id, status: 'approved' });
  }
  demo.setTime(demo.getWorkday(1), '08:00');
  await demo.getApi('Daniel Okafor').requestDeviceApproval({ name: 'Excursion phone' });
}
