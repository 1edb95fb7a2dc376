from wrenchline.core.routers import RecordRouter
from wrenchline.selections.views import SelectionViewSet

router = RecordRouter()
router.register("selections", SelectionViewSet)

urlpatterns = router.urls
