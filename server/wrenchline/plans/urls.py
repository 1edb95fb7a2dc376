from wrenchline.core.routers import RecordRouter
from wrenchline.plans.views import PlanViewSet

router = RecordRouter()
router.register("plans", PlanViewSet)

urlpatterns = router.urls
