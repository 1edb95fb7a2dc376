from wrenchline.core.routers import RecordRouter
from wrenchline.resources.views import ResourceViewSet

router = RecordRouter()
router.register("resources", ResourceViewSet)

urlpatterns = router.urls
