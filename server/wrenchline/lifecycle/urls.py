from wrenchline.core.routers import RecordRouter
from wrenchline.lifecycle.views import ObjectLifecycleViewSet, UserLifecycleViewSet

router = RecordRouter()
router.register("users", UserLifecycleViewSet)
router.register("objects", ObjectLifecycleViewSet)

urlpatterns = router.urls
