# Set the image and PUBLIC_URL, create the `tracker` secret, and point an ingress at the service.
# See docs/hosting.md.
apiVersion: apps/v1
kind: Deployment
metadata:
  name: tracker
spec:
  selector:
    matchLabels: &labels
      app.kubernetes.io/name: tracker
  strategy:
    rollingUpdate: { maxUnavailable: 0, maxSurge: 25% }
  template:
    metadata:
      labels: *labels
    spec:
      automountServiceAccountToken: false
      enableServiceLinks: false
      terminationGracePeriodSeconds: 30
      securityContext:
        runAsNonRoot: true
        seccompProfile: { type: RuntimeDefault }
      topologySpreadConstraints:
        - maxSkew: 1
          topologyKey: kubernetes.io/hostname
          whenUnsatisfiable: ScheduleAnyway
          labelSelector: { matchLabels: *labels }
      containers:
        - name: server
          image: ai-food-water-tracker:0.1.0
          ports:
            - { name: http, containerPort: 8787 }
          env:
            - { name: PUBLIC_URL, value: 'https://food.example.org' }
            # The range that the ingress controller's pods are in.
            - { name: TRUSTED_PROXIES, value: 10.0.0.0/8 }
            # There is no CPU limit to read the size from, since throttling would add latency.
            - { name: WORKERS, value: '1' }
            - { name: THREADS, value: '2' }
            - name: TOKEN
              valueFrom:
                secretKeyRef: { name: tracker, key: token }
          resources:
            requests: { cpu: '2', memory: 1536Mi }
            limits: { memory: 2Gi }
          securityContext:
            allowPrivilegeEscalation: false
            readOnlyRootFilesystem: true
            capabilities: { drop: [ALL] }
          startupProbe:
            httpGet: &health
              path: /health
              port: http
              # The default is the pod's address, which the server refuses unless it is a private one.
              httpHeaders: [{ name: Host, value: localhost }]
            periodSeconds: 2
            failureThreshold: 60
          readinessProbe: { httpGet: *health, periodSeconds: 5, timeoutSeconds: 3 }
          livenessProbe: { httpGet: *health, periodSeconds: 10, timeoutSeconds: 3, failureThreshold: 6 }
          lifecycle:
            # Time for the ingress to stop sending here before the server stops listening.
            preStop:
              exec: { command: [sleep, '5'] }
---
apiVersion: v1
kind: Service
metadata:
  name: tracker
spec:
  selector:
    app.kubernetes.io/name: tracker
  ports:
    - { name: http, port: 80, targetPort: http }
---
apiVersion: autoscaling/v2
kind: HorizontalPodAutoscaler
metadata:
  name: tracker
spec:
  scaleTargetRef: { apiVersion: apps/v1, kind: Deployment, name: tracker }
  minReplicas: 2
  maxReplicas: 50
  metrics:
    - type: Resource
      resource:
        name: cpu
        target: { type: Utilization, averageUtilization: 60 }
---
apiVersion: policy/v1
kind: PodDisruptionBudget
metadata:
  name: tracker
spec:
  maxUnavailable: 1
  selector:
    matchLabels:
      app.kubernetes.io/name: tracker
